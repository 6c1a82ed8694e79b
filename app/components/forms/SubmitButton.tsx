import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../controls/Button';
import { ConnectionContext } from '../feedback/connection';
import { ErrorNotice } from '../feedback/states';

/** The button of a request, below that request's error. While offline it is disabled and says why. */
export function SubmitButton({ error, label, isDisabled, ...props }: ButtonProps & { error?: unknown }) {
  const { t } = useTranslation();
  const { isOnline } = useContext(ConnectionContext);
  return (
    <>
      <ErrorNotice error={error} />
      <Button label={isOnline ? label : t('common.needsConnection')} isDisabled={isDisabled || !isOnline} {...props} />
    </>
  );
}
