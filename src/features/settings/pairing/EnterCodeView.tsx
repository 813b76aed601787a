import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { TextButton } from '../../../ui/controls/TextButton';
import { Banner } from '../../../ui/feedback/Banner';
import { TextField } from '../../../ui/fields/TextField';
import { Row } from '../../../ui/layout/Row';
import { ADDRESS_FIELD_PROPS } from '../sync/addressField';
import { PairingLayout } from './PairingLayout';
import { useCodeForm } from './useCodeForm';

type EnterCodeViewProps = { deviceName: string; onShowCode: () => void };

const OPTIONAL_ADDRESS_RULES = {
  validate: (text: string) => text.trim() === '' || ADDRESS_FIELD_PROPS.rules.validate(text),
};

export function EnterCodeView({ deviceName, onShowCode }: EnterCodeViewProps) {
  const { control, submitForm, isPending, failure, isAddressShown, showAddress } =
    useCodeForm(deviceName);
  return (
    <PairingLayout
      title="Enter the code"
      message="On your other device, open Settings, then Pair a device."
      actions={<Button label="Pair" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="codeText"
        label="Pairing code"
        variant="numberLarge"
        autoFocus
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {failure && <Banner tone="error" {...failure} />}
      {isAddressShown && (
        <TextField
          {...ADDRESS_FIELD_PROPS}
          control={control}
          name="addressText"
          rules={OPTIONAL_ADDRESS_RULES}
          onSubmitEditing={submitForm}
        />
      )}
      {isPending ? (
        <Text variant="subheadline" color="textSecondary" align="center">
          Looking for your other device…
        </Text>
      ) : (
        <Row justify="center" gap={0} isWrapping>
          {!isAddressShown && <TextButton label="Connect by address" onPress={showAddress} />}
          <TextButton label="Show a code instead" onPress={onShowCode} />
        </Row>
      )}
    </PairingLayout>
  );
}
