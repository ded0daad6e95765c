import type { Template } from '~/api/model/template';
import type { IconName } from '~/components/ui/Icon';

export const TEMPLATE_ICONS: Record<Template, IconName> = {
  minutes: 'people',
  lecture: 'school',
  brainstorm: 'bulb',
  interview: 'chatbubbles',
  blank: 'document-text',
};
