// Views that follow a feed with no React render, by writing to their elements.
import React, {useMemo, useRef, type CSSProperties} from 'react';
import {LINE_EM} from '../fit';
import {usePainter, type Following} from './feed';
import {
  FADE_MS,
  type DirectFadeProps,
  type DirectLabelProps,
  type DirectLineProps,
  type DirectTextProps,
  type DirectViewProps,
  type Offset,
  type TextLook,
  type ViewLook,
} from './types';

/**
 * Containment keeps a change from laying out anything but its own box. A move lays out the parent,
 * so a view that often moves belongs inside another of these.
 */
const PLACED: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  contain: 'size layout',
};

/** An element's text, its label, and its CSS properties by name. */
type Writing = Record<string, string>;

function write(element: HTMLElement, name: string, value: string) {
  if (name === 'text') {
    // Changing a text node costs less than replacing it.
    (element.firstChild ?? element.appendChild(new Text())).nodeValue = value;
  } else if (name === 'label') {
    element.setAttribute('aria-label', value);
  } else {
    element.style.setProperty(name, value);
  }
}

/** Writes only what has changed. */
function useElement<Value, Look>(
  following: Following<Value, Look>,
  writingOf: (look: Look) => Writing,
) {
  const element = useRef<HTMLDivElement>(null);
  const paint = useMemo(() => {
    let written: Writing = {};
    return (look: Look) => {
      const writing = writingOf(look);
      for (const name in writing) {
        if (element.current && writing[name] !== written[name]) {
          write(element.current, name, writing[name]);
        }
      }
      written = writing;
    };
  }, [writingOf]);
  usePainter(following, paint);
  return element;
}

/** A transform or an opacity would have the browser work out its layers again at each change. */
const margin = ({shiftDp = 0, dropDp = 0}: Offset) => `${dropDp}px 0 0 ${shiftDp}px`;

const textWriting = (look: TextLook): Writing => ({
  text: look.text,
  color: look.colour,
  'font-size': `${look.sizeDp}px`,
  margin: margin(look),
});

export function DirectText<Value>(props: DirectTextProps<Value>) {
  const {box, font, align, wraps, testID} = props;
  const style: CSSProperties = {
    ...PLACED,
    ...box,
    fontFamily: font,
    textAlign: align,
    lineHeight: wraps ? LINE_EM : `${box.height}px`,
    whiteSpace: wraps ? 'normal' : 'pre',
  };
  return <div ref={useElement(props, textWriting)} data-testid={testID} style={style} />;
}

export const DirectLine = <Value,>(props: DirectLineProps<Value>) => (
  <DirectText {...props} align="center" />
);

const fadeWriting = (shows: boolean): Writing => ({
  opacity: shows ? '1' : '0',
  visibility: shows ? 'inherit' : 'hidden',
});

export function DirectFade<Value>(props: DirectFadeProps<Value>) {
  const {box, testID, children} = props;
  const style = {...PLACED, ...box, transition: `opacity ${FADE_MS}ms, visibility ${FADE_MS}ms`};
  return (
    <div ref={useElement(props, fadeWriting)} aria-hidden data-testid={testID} style={style}>
      {children}
    </div>
  );
}

const viewWriting = (look: ViewLook): Writing => ({
  visibility: look.hidden ? 'hidden' : 'inherit',
  'background-color': look.colour ?? 'transparent',
  'border-color': look.outline ?? 'transparent',
  margin: margin(look),
});

export function DirectView<Value>(props: DirectViewProps<Value>) {
  const {box, radiusDp, outlineDp = 0, testID, children} = props;
  const style = {
    ...PLACED,
    ...box,
    borderRadius: radiusDp,
    borderWidth: outlineDp,
    borderStyle: 'solid',
    display: 'flex',
  };
  return (
    <div ref={useElement(props, viewWriting)} data-testid={testID} style={style}>
      {children}
    </div>
  );
}

const labelWriting = (label: string): Writing => ({label});

export function DirectLabel<Value>(props: DirectLabelProps<Value>) {
  const {box, testID, children} = props;
  const element = useElement(props, labelWriting);
  return (
    <div ref={element} role="img" data-testid={testID} style={{...PLACED, ...box}}>
      {children}
    </div>
  );
}
