// A modal bottom sheet. It is open while it is mounted. Its content renders at the root of the app,
// a render later: keep the state of a text field in a component inside it, or the caret jumps.
import { OverlayContainer } from '@gluestack-ui/core/overlay/aria';
import type { ReactElement } from 'react';
import { SheetFrame, type SheetProps } from './SheetFrame';

export function Sheet(props: SheetProps): ReactElement {
  return (
    <OverlayContainer>
      <SheetFrame {...props} />
    </OverlayContainer>
  );
}
