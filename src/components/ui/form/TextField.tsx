import { type ReactElement, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeTextInput, StyleProp, View, ViewStyle } from 'react-native';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { Field } from './Field';
import { useFormScreen } from './FormScreenContext';
import { TextInput, type TextInputProps } from './TextInput';

/** The characters that a line holds in a stacked layout. A longer placeholder would be cut off. */
const MAX_STACKED_PLACEHOLDER_LENGTH = 16;

interface TextFieldProps extends TextInputProps {
  /** The name of a text value in the surrounding `FormProvider`. */
  name: string;
  /** A field that is validated again when this one changes. */
  dependentName?: string;
  /** The field that the return key focuses. */
  nextFieldName?: string;
  label: string;
  /** Replaces the visible label. `label` remains the accessibility label. */
  labelElement?: ReactElement;
  /** For a field too narrow for its error message, which the parent then shows. */
  isErrorHidden?: boolean;
  accessory?: ReactNode;
  /** The error of an input in `accessory`. The field's own error takes precedence. */
  accessoryError?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  name,
  dependentName,
  nextFieldName,
  label,
  labelElement,
  isErrorHidden,
  accessory,
  accessoryError,
  containerStyle,
  placeholder = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { setFocus } = useFormContext();
  const { setActiveFieldName, scrollToView } = useFormScreen();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState: { defaultValues },
  } = useController({ name, rules: { deps: dependentName } });
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);

  // A rejected submission calls `focus`, which would not reveal an input that already has it.
  useImperativeHandle(ref, () => ({
    focus(): void {
      if (isFocused && viewRef.current) scrollToView(viewRef.current);
      else inputRef.current?.focus();
    },
  }));

  const error = getValidationMessage(fieldState.error, t) ?? accessoryError;
  // Erased text returns to the initial `null`, so that the form is unchanged again.
  const emptyValue = defaultValues?.[name] === null ? null : '';
  // On a number pad, iOS turns `done` into an English toolbar that displaces the form's footer.
  const isNumberPad = inputProps.inputMode === 'numeric' || inputProps.inputMode === 'decimal';
  const returnKeyProps: TextInputProps = nextFieldName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextFieldName),
      }
    : { returnKeyType: inputProps.multiline || isNumberPad ? 'default' : 'done' };
  const isPlaceholderTooLong =
    isStacked && !inputProps.multiline && placeholder.length > MAX_STACKED_PLACEHOLDER_LENGTH;
  return (
    <Field
      ref={viewRef}
      label={labelElement ?? label}
      error={isErrorHidden ? undefined : error}
      isInvalid={error !== undefined}
      isFocused={isFocused}
      style={containerStyle}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={isPlaceholderTooLong ? '' : placeholder}
        value={value ?? ''}
        onChangeText={(text) => {
          setActiveFieldName(name);
          onChange(text || emptyValue);
        }}
        onFocus={() => {
          setActiveFieldName(name);
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        {...returnKeyProps}
        {...inputProps}
      />
      {accessory}
    </Field>
  );
}
