export { Amount, AppText } from './AppText';
export { Avatar } from './Avatar';
export { CountBadge, StatusPill, VerifiedBadge } from './Badges';
export { Button } from './Button';
export { Card, RowGroup } from './Card';
export { FilterChips } from './Chips';
export { ComparisonTable } from './ComparisonTable';
export { CallButton, ContactRow } from './ContactRow';
export { DetailRow } from './DetailRow';
export { DocumentButton } from './DocumentButton';
export { Icon, IconLabel, IconTile } from './Icon';
export { IconButton } from './IconButton';
export { Intro } from './Intro';
export { Column, Divider, Row } from './Layout';
export { ChoiceRow, ListRow } from './ListRow';
export { ErrorNotice, Notice } from './Notice';
export { ProportionBar } from './ProportionBar';
export { RatingStars, RatingSummary } from './Rating';
export { SearchInput } from './SearchInput';
export { Section, SectionHeader } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { StatGrid, StatTile } from './StatTile';
export { Stepper } from './Stepper';
export { Touchable } from './Touchable';
export { TransferSummary } from './TransferSummary';
export { Wordmark } from './Wordmark';

export { CheckboxField, ChipsField, ChoiceListField, SegmentedField } from './form/ChoiceFields';
export { DateField, TimeField } from './form/DateTimeFields';
export { FieldFrame } from './form/FieldFrame';
export { FieldRow } from './form/FieldRow';
export { FormScreen } from './form/FormScreen';
export { FormSheet } from './form/FormSheet';
export { PickerField } from './form/PickerField';
export { ReasonSheet } from './form/ReasonSheet';
export { DISCARD_DRAFT_CONFIRMATION, RestoredDraftNotice } from './form/RestoredDraftNotice';
export { Select, SelectField } from './form/SelectField';
export {
  AmountField,
  EmailField,
  IntegerField,
  PasswordField,
  QuantityField,
  TextField,
} from './form/TextFields';
export { useUnsavedChangesGuard } from './form/useUnsavedChangesGuard';
export { useZodForm } from './form/useZodForm';

export { LocationField } from './location/LocationField';
export { EMPTY_LOCATION, toLocationValue } from './location/locationValue';
export { MapSheet } from './location/MapSheet';

export { BottomSheet } from './overlay/BottomSheet';
export { useConfirmation } from './overlay/ConfirmationProvider';
export { useToast } from './overlay/ToastProvider';

export { PhotoAccessNotice } from './photos/PhotoAccessNotice';
export { PhotoField, toPhotoValue } from './photos/PhotoField';
export { PhotoPicker } from './photos/PhotoPicker';
export { PhotoStrip } from './photos/PhotoStrip';
export { PhotoViewer } from './photos/PhotoViewer';
export { Thumbnail } from './photos/Thumbnail';

export { PagedList } from './screen/PagedList';
export { QueryContent, QueryGate, QueryScreen } from './screen/QueryScreen';
export { Screen } from './screen/Screen';
export { ShowMoreButton } from './screen/ShowMoreButton';
export { EmptyState, getVisibleData, QueryFallback } from './screen/StateViews';
