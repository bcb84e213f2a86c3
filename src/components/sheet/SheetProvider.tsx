import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';

import { DURATION_MS } from '@/theme/metrics';

import { layoutStyles } from '../layout/layoutStyles';
import { BottomSheet } from './BottomSheet';

export type CloseSheet<Value> = (value: Value | null) => void;

/** Resolves with the value passed to `closeSheet`, or with null when the sheet is dismissed. */
type ShowSheet = <Value>(
  renderContent: (closeSheet: CloseSheet<Value>) => ReactNode,
) => Promise<Value | null>;

interface SheetState {
  id: number;
  content: ReactNode;
  isOpen: boolean;
  onDismiss: () => void;
}

const SheetContext = createContext<ShowSheet | null>(null);

/**
 * Draws a stack of sheets above `children`. They are ordinary views rather than native modals,
 * because iOS drops a modal or share sheet that is presented while another one is closing.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<SheetState[]>([]);
  const lastIdRef = useRef(0);

  function removeSheet(id: number): void {
    setSheets((current) =>
      current.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
    );
    setTimeout(
      () => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
      DURATION_MS.sheetExit,
    );
  }

  function showSheet<Value>(
    renderContent: (closeSheet: CloseSheet<Value>) => ReactNode,
  ): Promise<Value | null> {
    Keyboard.dismiss();
    lastIdRef.current += 1;
    const id = lastIdRef.current;
    return new Promise((resolve) => {
      function closeSheet(value: Value | null): void {
        removeSheet(id);
        resolve(value);
      }
      const sheet = {
        id,
        content: renderContent(closeSheet),
        isOpen: true,
        onDismiss: (): void => closeSheet(null),
      };
      setSheets((current) => [...current, sheet]);
    });
  }

  const activeSheet = sheets.findLast((sheet) => sheet.isOpen);
  return (
    <SheetContext value={showSheet}>
      {/* Without collapsable={false}, toggling aria-hidden would re-parent the native navigator. */}
      <View aria-hidden={activeSheet !== undefined} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <BottomSheet
          key={sheet.id}
          isOpen={sheet.isOpen}
          isActive={sheet === activeSheet}
          onDismiss={sheet.onDismiss}
        >
          {sheet.content}
        </BottomSheet>
      ))}
    </SheetContext>
  );
}

/** While the caller's sheet is open, a further call resolves with null, so a double tap opens one. */
export function useShowSheet(): ShowSheet {
  const showSheet = useContext(SheetContext);
  const isOpenRef = useRef(false);
  if (!showSheet) {
    throw new Error('useShowSheet requires a SheetProvider');
  }
  return async (renderContent) => {
    if (isOpenRef.current) {
      return null;
    }
    isOpenRef.current = true;
    const value = await showSheet(renderContent);
    isOpenRef.current = false;
    return value;
  };
}
