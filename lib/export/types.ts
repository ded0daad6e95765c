import type { BodySection } from '../markdown/parseBody';

export type ExportSection = Pick<BodySection, 'heading' | 'blocks'>;

/** What every export format renders. All text is raw, so each format escapes it. */
export interface ExportContent {
  title: string;
  detailLines: string[];
  sections: ExportSection[];
}
