export { ActionButton } from './ActionButton';
export { Avatar } from './Avatar';
export { Badge, type BadgeProps } from './Badge';
export { BarChart } from './BarChart';
export { Button, IconButton, type ButtonProps } from './Button';
export { Calendar, WeekStepper } from './Calendar';
export { Card } from './Card';
export {
  Chip,
  Chips,
  ChipScroller,
  MultiChips,
  optionsOf,
  Segments,
  toggled,
  type Option,
} from './Chips';
export { Callout, Figures, IconLine, KeyValue, ProgressBar } from './Facts';
export { Icon, IconTile, type IconName } from './Icon';
export { Divider, Grid, Row, Section, Stack } from './Layout';
export { ListScreen, ShowMore } from './ListScreen';
export { Menu, MenuRow, Tile } from './Menu';
export { Screen } from './Screen';
export { ScreenFrame } from './ScreenFrame';
export { ConfirmSheet, Sheet, SheetButtons } from './Sheet';
export { EmptyState, Loading, QueryView } from './States';
export { Text } from './Text';
export { Touchable } from './Touchable';
