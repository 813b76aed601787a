import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetsById = ReadonlyMap<string, ReactNode>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetsById>>>(() => {});

/**
 * Draws sheets as ordinary views above `children`. Unlike a native modal, a sheet can then close
 * while another sheet, the file picker or the share sheet opens.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<SheetsById>(new Map());
  return (
    <SetSheetsContext value={setSheets}>
      <View collapsable={false} aria-hidden={sheets.size > 0} style={styles.content}>
        {children}
      </View>
      {[...sheets].map(([id, sheet], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < sheets.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {sheet}
        </View>
      ))}
    </SetSheetsContext>
  );
}

/**
 * Renders `children` in the `SheetHost`, outside the navigator's contexts and one render later.
 * An input inside must therefore hold its own text, as `TextField` does, or its cursor jumps.
 */
export function SheetPortal({ children }: { children: ReactNode }) {
  const id = useId();
  const setSheets = useContext(SetSheetsContext);
  useLayoutEffect(() => {
    setSheets((sheets) => new Map(sheets).set(id, children));
  }, [id, children, setSheets]);
  useLayoutEffect(() => {
    return () => setSheets((sheets) => new Map([...sheets].filter(([sheetId]) => sheetId !== id)));
  }, [id, setSheets]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
