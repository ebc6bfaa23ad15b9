/** A button, for a part that draws it in its own way. */
export interface Action {
  label: string;
  onPress: () => void;
}
