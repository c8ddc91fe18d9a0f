import type {Rectangle} from './photos/photo';

/** One recognised line of text. `frame` is in image pixels. */
export interface TextLine {
  text: string;
  frame?: Rectangle;
}
