export { CalendarInput } from './CalendarInput';
export { ChoiceField, SelectField, SwitchField } from './ChoiceFields';
export { DateField, DateTimeField, TimeField } from './DateFields';
export { Field, Labelled, type FieldProps } from './Field';
export { FormButton, FormScreen, FormSheet, SubmitButton } from './Forms';
export { Input, SearchBox } from './Input';
export { CheckRow, Select } from './Select';
export { HoursField, MoneyField, NumberField, PasswordField, TextField } from './TextFields';
export { Toggle } from './Toggle';
