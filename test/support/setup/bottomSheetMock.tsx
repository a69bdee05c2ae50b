import { useImperativeHandle, useRef, useState } from 'react';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

function SheetContent({ children, data, footerComponent: Footer }) {
  return (
    <>
      {typeof children === 'function' ? children({ data }) : children}
      {Footer ? <Footer /> : null}
    </>
  );
}

const ignoreCall = () => {};
const positionMethods = {
  snapToIndex: ignoreCall,
  snapToPosition: ignoreCall,
  expand: ignoreCall,
  collapse: ignoreCall,
};

function BottomSheet({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    ...positionMethods,
    close: ignoreCall,
    forceClose: ignoreCall,
  }));
  return <SheetContent {...props} />;
}

/** Unlike the library's mock, renders its content only between `present` and `dismiss`. */
function BottomSheetModal({ ref, onDismiss, ...props }) {
  const [presentation, setPresentation] = useState(null);
  const isPresented = useRef(false);

  useImperativeHandle(ref, () => {
    function present(data) {
      isPresented.current = true;
      setPresentation({ data });
    }
    function dismiss() {
      if (!isPresented.current) return;
      isPresented.current = false;
      setPresentation(null);
      onDismiss?.();
    }
    return { ...positionMethods, present, dismiss, close: dismiss, forceClose: dismiss };
  });

  return presentation ? <SheetContent {...props} data={presentation.data} /> : null;
}

export const bottomSheetMock = {
  ...libraryMock,
  __esModule: true,
  default: BottomSheet,
  BottomSheetModal,
  BottomSheetFooter: ({ children }) => children,
};
