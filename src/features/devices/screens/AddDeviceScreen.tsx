import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  Screen,
  Section,
  SegmentedControl,
  Text,
  TextField,
  Touchable,
  useToast,
} from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';
import { useLeaveConfirmation } from '@/shared/hooks';
import { type GpsDeviceKind, useServices } from '@/shared/services';
import { formatWholeNumber } from '@/shared/units';

import { DEVICE_KIND_PROFILES, DEVICE_KINDS, POINT_COUNT_OPTIONS } from '../devices.config';
import { refreshDevices } from '../services/courseDelivery.service';

const MAX_NAME_LENGTH = 40;

/** The form for a new GPS device. */
export function AddDeviceScreen(): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [kind, setKind] = useState<GpsDeviceKind>('watch');
  const [name, setName] = useState('');
  const [chosenPointCount, setChosenPointCount] = useState<number>();
  const { label, defaultMaxPointCount } = DEVICE_KIND_PROFILES[kind];
  const maxPointCount = chosenPointCount ?? defaultMaxPointCount;

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () =>
      services.deviceSync.addDevice({ name: name.trim() || label, kind, maxPointCount }),
    onSuccess: () => refreshDevices(services),
    onError: () =>
      showToast({ message: 'Couldn’t add this device. Free up some storage and try again.' }),
  });
  useLeaveConfirmation(name !== '' && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title="Add a device"
      footer={
        <Button
          label="Add device"
          isLoading={isPending}
          onPress={() => mutate()}
          style={styles.action}
        />
      }
    >
      <View role="radiogroup" aria-label="Kind of device" style={styles.kinds}>
        {DEVICE_KINDS.map((option) => {
          const color = option === kind ? 'secondary' : 'text';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === kind}
              onPress={() => setKind(option)}
              style={[styles.kind, option === kind && styles.selectedKind]}
            >
              <Icon name={DEVICE_KIND_PROFILES[option].icon} size={30} color={color} />
              <Text
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.6}
                style={styles.kindLabel}
              >
                {DEVICE_KIND_PROFILES[option].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <TextField
        label="Name (optional)"
        placeholder={label}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setName}
      />
      <Card>
        <Section title="Points per course">
          <SegmentedControl
            label="Points per course"
            options={POINT_COUNT_OPTIONS.map((count) => ({
              value: String(count),
              label: formatWholeNumber(count),
            }))}
            value={String(maxPointCount)}
            onChange={(value) => setChosenPointCount(Number(value))}
          />
          <Text variant="detail" color="textSecondary">
            Longer routes are simplified to fit, keeping the turns and both ends. Your device’s
            manual gives its limit.
          </Text>
        </Section>
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { flex: 1 },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  kind: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selectedKind: { borderColor: colors.secondary, backgroundColor: colors.secondaryTint },
  kindLabel: { textAlign: 'center' },
}));
