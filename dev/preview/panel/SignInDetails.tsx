import {useState} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';
import {fetchSignInCodes, fetchTestLogins} from './devServices';
import {PanelCard} from './PanelCard';
import {styles} from './styles';
import {usePolling} from './usePolling';

const LOGINS_INTERVAL_MS = 30_000;
const MAX_CODE_COUNT = 2;

interface CopyRowProps {
  value: string;
  detail: string;
  color?: ColorName;
}

function CopyRow({value, detail, color}: CopyRowProps) {
  const [isCopied, setCopied] = useState(false);

  async function copyValue() {
    await navigator.clipboard.writeText(value);
    setCopied(true);
  }

  return (
    <Touchable
      aria-label={`Copy ${value}`}
      onPress={copyValue}
      onBlur={() => setCopied(false)}
      style={[styles.row, styles.copyRow]}>
      <Text variant="label" color={color}>
        {value}
      </Text>
      <Text
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        style={styles.fill}>
        {detail}
      </Text>
      <Icon
        name={isCopied ? 'check' : 'content-copy'}
        size={16}
        color="mutedText"
      />
    </Touchable>
  );
}

export function SignInDetails() {
  const logins = usePolling(fetchTestLogins, LOGINS_INTERVAL_MS);
  const codes = usePolling(fetchSignInCodes);

  return (
    <PanelCard
      title="Sign-in"
      description="Use a test login or any address. Its code appears here.">
      <View>
        {logins.value?.map(({email, role}) => (
          <CopyRow key={email} value={email} detail={role} />
        ))}
        {codes.value
          ?.slice(0, MAX_CODE_COUNT)
          .map(({email, code, receivedAt}) => (
            <CopyRow
              key={receivedAt}
              value={code}
              detail={email}
              color="highlight"
            />
          ))}
      </View>
      {codes.hasFailed && (
        <Text variant="caption" color="warning">
          The dev services are not responding. Start them with npm run dev.
        </Text>
      )}
    </PanelCard>
  );
}
