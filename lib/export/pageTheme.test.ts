import { THEME_COLORS } from '~/components/ui/theme/tokens';

import { PAGE_COLORS } from './pageTheme';

it("prints in the light theme's colours", () => {
  expect(THEME_COLORS.light).toMatchObject(PAGE_COLORS);
});
