const HEADING_LINE_PATTERN = /^## ([^\r\n]*)(\r?\n|)$/;
const CODE_FENCE_PATTERN = /^```+[^`]*$/;

interface MarkdownSection {
  /** The Markdown after `## `; `null` for the text before the first heading. */
  heading: string | null;
  /** The Markdown between `heading` and the next heading, including the line breaks around it. */
  content: string;
}

/** Splits `body` at each `##` heading outside a code fence. `joinSections` restores it exactly. */
export function splitSections(body: string): MarkdownSection[] {
  const preamble: MarkdownSection = { heading: null, content: '' };
  const sections: MarkdownSection[] = [];
  let isInCodeFence = false;

  for (const line of body.match(/[^\n]*\n|[^\n]+/g) ?? []) {
    if (CODE_FENCE_PATTERN.test(line)) {
      isInCodeFence = !isInCodeFence;
    }
    const headingMatch = isInCodeFence ? null : HEADING_LINE_PATTERN.exec(line);
    if (headingMatch) {
      const [, heading = '', lineBreak = ''] = headingMatch;
      sections.push({ heading, content: lineBreak });
    } else {
      (sections.at(-1) ?? preamble).content += line;
    }
  }
  return preamble.content === '' ? sections : [preamble, ...sections];
}

function formatSection({ heading, content }: MarkdownSection): string {
  if (heading === null) {
    return content;
  }
  const needsLineBreak = content !== '' && !/^\r?\n/.test(content);
  return `## ${heading}${needsLineBreak ? '\n\n' : ''}${content}`;
}

/** Joins `sections`, adding a blank line wherever content has no line break next to a heading. */
export function joinSections(sections: MarkdownSection[]): string {
  return sections
    .map(formatSection)
    .reduce((body, text) => (body === '' || body.endsWith('\n') ? body : `${body}\n\n`) + text, '');
}
