import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { useCloseRequest } from '@/hooks/use-close-request';

interface Overlay {
  id: string;
  children: ReactNode;
  onClose: () => void;
  /** A hidden overlay stays mounted, so that a draft in it survives. */
  hidden: boolean;
}

const SetOverlays = createContext<Dispatch<SetStateAction<Overlay[]>>>(() => {
  throw new Error('A dialog or sheet must be inside UiRoot.');
});

/** Draws dialogs, sheets and toasts over the app, inside its root view. Only the top layer can be reached. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const top = overlays.filter((overlay) => !overlay.hidden).at(-1);
  useCloseRequest(top?.onClose);

  return (
    <SetOverlays value={setOverlays}>
      <View style={styles.host}>
        <Layer covered={top !== undefined}>{children}</Layer>
        {overlays.map((overlay) => (
          <Layer key={overlay.id} covered={overlay !== top} hidden={overlay.hidden}>
            {overlay.children}
          </Layer>
        ))}
        <ToastHost overOverlay={top !== undefined} />
      </View>
    </SetOverlays>
  );
}

interface LayerProps {
  covered: boolean;
  hidden?: boolean;
  children: ReactNode;
}

function Layer({ covered, hidden, children }: LayerProps): ReactElement {
  return (
    // Never flattened, so that covering it does not move the native screens to a new parent.
    <View
      collapsable={false}
      aria-hidden={covered}
      {...{ inert: covered }}
      style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

/** Draws its children in the host. They see the contexts above `UiRoot`, not those of their screen. */
export function Portal({ children, onClose, hidden }: Omit<Overlay, 'id'>): null {
  const id = useId();
  const setOverlays = use(SetOverlays);

  useLayoutEffect(() => {
    const overlay = { id, children, onClose, hidden };
    setOverlays((all) =>
      all.some((each) => each.id === id)
        ? all.map((each) => (each.id === id ? overlay : each))
        : [...all, overlay],
    );
  }, [id, children, onClose, hidden, setOverlays]);

  useLayoutEffect(() => {
    // Otherwise typing would go on in a field that has just been covered.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [hidden]);

  useLayoutEffect(() => {
    return () => setOverlays((all) => all.filter((each) => each.id !== id));
  }, [id, setOverlays]);

  return null;
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' }, hidden: { display: 'none' } });
