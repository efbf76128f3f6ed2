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

export interface TextLook extends Pick<Offset, 'shiftDp'> {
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

/** One centred line that changes with each note or second, and not with each reading. */
export interface DirectLineProps<Value> extends Placed, Following<Value, TextLook> {
  font: string;
}

/** Soft enough not to startle, and quick enough to be seen while the note lasts. */
export const FADE_MS = 160;

/** The look says whether the children show. */
export type DirectFadeProps<Value> = PropsWithChildren<Placed & Following<Value, boolean>>;

/** Screen readers hear the look in place of the children. */
export type DirectLabelProps<Value> = PropsWithChildren<Placed & Following<Value, string>>;
