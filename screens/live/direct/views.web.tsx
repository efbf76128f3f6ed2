// Views that follow a feed with no React render, by writing to their elements.
import React, {useCallback, useRef, type CSSProperties} from 'react';
import {LINE_EM} from '../fit';
import {usePainter, type Following} from './feed';
import type {
  DirectLabelProps,
  DirectPathProps,
  DirectTextProps,
  DirectViewProps,
  TextLook,
  ViewLook,
} from './types';

/** Containment keeps a change from laying out anything but its own box. */
const PLACED: CSSProperties = {position: 'absolute', contain: 'size layout style'};

function usePainted<Value, Look, Target>(
  following: Following<Value, Look>,
  paint: (element: Target, look: Look) => void,
) {
  const element = useRef<Target>(null);
  usePainter(
    following,
    useCallback((look: Look) => element.current && paint(element.current, look), [paint]),
  );
  return element;
}

function paintText(element: HTMLDivElement, {text, colour, sizeDp, shiftDp = 0}: TextLook) {
  // Changing a text node costs less than replacing it.
  const node = element.firstChild ?? element.appendChild(new Text());
  node.nodeValue = text;
  element.style.color = colour;
  element.style.fontSize = `${sizeDp}px`;
  element.style.marginLeft = `${shiftDp}px`;
}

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
  return <div ref={usePainted(props, paintText)} data-testid={testID} style={style} />;
}

function paintView({style}: HTMLDivElement, {shiftDp, shown, colour = 'transparent'}: ViewLook) {
  style.transform = `translateX(${shiftDp}px)`;
  style.opacity = shown ? '1' : '0';
  style.backgroundColor = colour;
}

export function DirectView<Value>(props: DirectViewProps<Value>) {
  const {box, radiusDp, testID, children} = props;
  // On a layer of its own, it moves without being painted again.
  const style = {...PLACED, ...box, borderRadius: radiusDp, willChange: 'transform, opacity'};
  return (
    <div ref={usePainted(props, paintView)} data-testid={testID} style={style}>
      {children}
    </div>
  );
}

const paintLabel = (element: HTMLDivElement, label: string) =>
  element.setAttribute('aria-label', label);

export function DirectLabel<Value>(props: DirectLabelProps<Value>) {
  const {box, testID, children} = props;
  const element = usePainted(props, paintLabel);
  return (
    <div ref={element} role="img" data-testid={testID} style={{...PLACED, ...box}}>
      {children}
    </div>
  );
}

const paintPath = (element: SVGPathElement, course: string) => element.setAttribute('d', course);

export function DirectPath<Value>(props: DirectPathProps<Value>) {
  return (
    <path
      ref={usePainted(props, paintPath)}
      fill="none"
      stroke={props.colour}
      strokeWidth={props.widthDp}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
