export const GroupPickerHost = (): null => null;
