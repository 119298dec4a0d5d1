import { Platform } from 'react-native';
import { TSpan, parse, type XmlAST } from 'react-native-svg';

import { unescapeText } from '@/formats/escaping';
import type { Drawing } from '@/types/sharing.types';

/** Wider than any line, so that none wraps. */
const LINE_BOX = 1000;
const SHARE_BEFORE_ANCHOR: Record<string, number> = { start: 0, middle: 0.5, end: 1 };
const LEFT_TO_RIGHT_MARK = '\u200e';

/**
 * On Android the library draws text letter by letter, which leaves Arabic unjoined. Given an
 * `inlineSize` it has the system lay the text out, aligned within a box of that width.
 */
function laidOutBySystem(element: XmlAST, content: string): XmlAST {
  const { x, textAnchor = 'start' } = element.props;
  const left = Number(x) - LINE_BOX * SHARE_BEFORE_ANCHOR[String(textAnchor)];
  const line = {
    tag: 'tspan',
    Tag: TSpan as XmlAST['Tag'],
    parent: element,
    props: { inlineSize: String(LINE_BOX) },
    children: [LEFT_TO_RIGHT_MARK + content],
  };
  return { ...element, props: { ...element.props, x: String(left) }, children: [line] };
}

function withReadableText(element: XmlAST): XmlAST {
  if (element.tag !== 'text') {
    return { ...element, children: (element.children as XmlAST[]).map(withReadableText) };
  }
  // The library's reader leaves `&#38;` and its like as they are.
  const content = unescapeText(element.children.join(''));
  return Platform.OS === 'android'
    ? laidOutBySystem(element, content)
    : { ...element, children: [content] };
}

/** A drawing as react-native-svg's elements. */
export function readDrawing({ svg }: Drawing) {
  return parse(svg, withReadableText)!;
}
