import type { Project } from '~/api/model/classification';
import { ColorDot } from '~/components/ui/ColorDot';
import type { SheetOption } from '~/components/ui/OptionSheet';
import { getCategoryColor } from '~/components/ui/theme/tokens';

/** Returns the `null` option, labelled `nullLabel`, and one option for each of `projects`. */
export function createProjectOptions(
  projects: Project[],
  nullLabel: string
): SheetOption<string | null>[] {
  return [
    { value: null, label: nullLabel },
    ...projects.map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <ColorDot color={getCategoryColor(id)} />,
    })),
  ];
}
