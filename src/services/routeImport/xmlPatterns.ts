// Regular expression sources for finding where markup starts and ends.

const DOUBLE_QUOTED = /"[^"<&]*(?:&#?\w+;[^"<&]*)*"/.source;
const SINGLE_QUOTED = /'[^'<&]*(?:&#?\w+;[^'<&]*)*'/.source;
const ATTRIBUTES = `[^"'<>]*(?:(?:${DOUBLE_QUOTED}|${SINGLE_QUOTED})[^"'<>]*)*`;

/** Captures the slash of an end tag, and the tag name. */
export const TAG = `<(/?)([^\\s<>/!?"']+)(?=[\\s/>])${ATTRIBUTES}>`;
export const COMMENT = /<!--[\s\S]*?-->/.source;
export const CDATA = /<!\[CDATA\[[\s\S]*?\]\]>/.source;
export const INSTRUCTION = /<\?[\s\S]*?\?>/.source;
export const DOCTYPE = /<!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?>/.source;
