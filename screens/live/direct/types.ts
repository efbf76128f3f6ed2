import type {PropsWithChildren} from 'react';
import type {Box} from '../box';
import type {Following} from './feed';

interface Placed {
  box: Box;
  testID?: string;
}

export interface TextLook {
  text: string;
  colour: string;
  sizeDp: number;
  shiftDp?: number;
}

export interface DirectTextProps<Value> extends Placed, Following<Value, TextLook> {
  font: string;
  align: 'left' | 'center' | 'right';
  /** Wraps from the top of the box. Otherwise the text is one line in its middle. */
  wraps?: boolean;
}

export interface ViewLook {
  shiftDp: number;
  shown: boolean;
  colour?: string;
}

export type DirectViewProps<Value> = PropsWithChildren<
  Placed & Following<Value, ViewLook> & {radiusDp?: number}
>;

/** Screen readers hear the look in place of the children. */
export type DirectLabelProps<Value> = PropsWithChildren<Placed & Following<Value, string>>;

/** The look is an SVG path, and the parent an `Svg`. */
export interface DirectPathProps<Value> extends Following<Value, string> {
  colour: string;
  widthDp: number;
}
