import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { Component, type ComponentType } from 'react';
import { View } from 'react-native';

/** Unlike the library's mock, this renders the header and reports closing. */
export default class MockBottomSheet extends Component<BottomSheetProps> {
  close() {
    this.props.onClose?.();
  }

  render() {
    const Header = this.props.handleComponent as ComponentType;
    return (
      <>
        <Header />
        {this.props.children}
      </>
    );
  }
}

export const BottomSheetView = View;
export const BottomSheetBackdrop = View;
