import type {PropsWithChildren} from 'react';
import type {Box} from '../box';
import type {Following} from './feed';

interface Placed {
  box: Box;
  testID?: string;
}

/** How far a view stands to the right of its box, and below it. */
export interface Offset {
  shiftDp?: number;
  dropDp?: number;
}

export interface TextLook extends Offset {
  text: string;
  colour: string;
  sizeDp: number;
}

export interface DirectTextProps<Value> extends Placed, Following<Value, TextLook> {
  font: string;
  align: 'left' | 'center' | 'right';
  /** Wraps from the top of the box. Otherwise the text is one line in its middle. */
  wraps?: boolean;
}

export interface ViewLook extends Offset {
  hidden?: boolean;
  colour?: string;
  outline?: string;
}

export type DirectViewProps<Value> = PropsWithChildren<
  Placed & Following<Value, ViewLook> & {radiusDp?: number; outlineDp?: number}
>;

/** Screen readers hear the look in place of the children. */
export type DirectLabelProps<Value> = PropsWithChildren<Placed & Following<Value, string>>;
