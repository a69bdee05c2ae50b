import { useImperativeHandle } from 'react';

const ignoreCall = () => {};

/** Unlike the library's mock, reports `close` through `onClose`. */
function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({
    snapToIndex: ignoreCall,
    expand: ignoreCall,
    close: () => onClose?.(),
  }));
  return children;
}

export const bottomSheetMock = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: BottomSheet,
};
