import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

/** Hides the scenes from screen readers while `isVisible` is true. */
export function useSheetRegistration(isVisible: boolean): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isVisible, setSheetCount]);
}

/** Renders every `Sheet` above `children`. */
export function SheetProvider({children}: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would reparent every scene when these props change.
          collapsable={false}
          // A sheet's `aria-modal` hides only its siblings on iOS, and nothing on Android.
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.scenes}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}
