import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** How sheet routes appear. */
export interface SheetPresentation {
  options: NativeStackNavigationOptions;
  layout?: (props: { children: ReactElement }) => ReactElement;
}

export const NATIVE_SHEET_PRESENTATION: SheetPresentation = {
  options: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: 24,
  },
};
