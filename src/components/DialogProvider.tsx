import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog, type DialogOptions } from './Dialog';

type ShowDialog = (options: DialogOptions) => void;

const DialogContext = createContext<ShowDialog | null>(null);

/**
 * Draws one dialog above `children`. It is a view and not a native `Modal`,
 * whose separate window could stay in front of an alarm screen.
 */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [options, setOptions] = useState<DialogOptions | null>(null);
  const closeDialog = useCallback(() => setOptions(null), []);
  const showDialog = useCallback<ShowDialog>(nextOptions => {
    Keyboard.dismiss();
    setOptions(nextOptions);
  }, []);
  return (
    <DialogContext value={showDialog}>
      {/* Without collapsable={false}, toggling aria-hidden would reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={options !== null}
        style={styles.content}
      >
        {children}
      </View>
      {options && <Dialog {...options} onClose={closeDialog} />}
    </DialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  const showDialog = useContext(DialogContext);
  if (!showDialog) {
    throw new Error('useShowDialog requires a DialogProvider ancestor');
  }
  return showDialog;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
