import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormScrollView } from '../ui/FormScrollView';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';

const passwordFormSchema = v.object({
  password: v.pipe(v.string(), v.nonEmpty('Password required')),
});

interface PasswordFormProps {
  /** A new object each time that the viewer asks. */
  request: { wasIncorrect: boolean };
  onSubmit(password: string): void;
}

export function PasswordForm({ request, onSubmit }: PasswordFormProps): ReactElement {
  const { colors } = useTheme();
  const [answeredRequest, setAnsweredRequest] = useState<typeof request | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: valibotResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  useEffect(() => {
    if (request.wasIncorrect) setError('password', { message: 'Incorrect password' });
  }, [request, setError]);

  const submitForm = handleSubmit(({ password }) => {
    setAnsweredRequest(request);
    onSubmit(password);
  });

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
      <FormScrollView>
        <View style={styles.form}>
          <View style={styles.heading}>
            <Icon name="lock" size="empty" color="supporting" />
            <AppText role="heading" variant="emptyTitle" style={styles.text}>
              This PDF is locked
            </AppText>
          </View>
          <TextField
            control={control}
            name="password"
            label="Password"
            hint="Ibid doesn't keep the password."
            secureTextEntry
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            submitBehavior="submit"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            label="Unlock"
            variant="solid"
            isBusy={answeredRequest === request}
            onPress={() => submitForm()}
          />
        </View>
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: SPACE.md },
  heading: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  text: { textAlign: 'center' },
});
