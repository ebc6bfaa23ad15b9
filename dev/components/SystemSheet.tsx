import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export interface SheetButton {
  title: string;
  onPress(): void;
}

interface Props {
  source: string;
  title: string;
  message: string;
  /** The first is the main one. */
  buttons: SheetButton[];
}

/** A sheet that the phone or its store lays over the app, and so is not in the app's look. */
export function SystemSheet({ source, title, message, buttons }: Props): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
        <Text style={styles.source}>{source}</Text>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <Text style={styles.message}>{message}</Text>
        {buttons.map((button, index) => (
          <Pressable
            key={button.title}
            role="button"
            onPress={() => button.onPress()}
            style={({ pressed }) => [styles.button, index === 0 && styles.main, pressed && styles.pressed]}
          >
            <Text style={[styles.label, index === 0 && styles.mainLabel]}>{button.title}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', padding: 10, paddingBottom: 34, backgroundColor: '#00000080' },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: 8,
    padding: 20,
    borderRadius: 26,
    backgroundColor: '#FFFFFF',
  },
  source: { color: '#5B5F6B', fontSize: 13, fontWeight: '600' },
  title: { color: '#15171C', fontSize: 20, fontWeight: '600' },
  message: { marginBottom: 10, color: '#3D414B', fontSize: 15, lineHeight: 21 },
  button: { minHeight: 48, justifyContent: 'center', borderRadius: 14, backgroundColor: '#EEF0F4' },
  main: { backgroundColor: '#0A5FD0' },
  pressed: { opacity: 0.7 },
  label: { color: '#0A55BA', fontSize: 16, fontWeight: '600', textAlign: 'center' },
  mainLabel: { color: '#FFFFFF' },
});
