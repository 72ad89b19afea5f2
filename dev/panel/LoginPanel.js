import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { panelStyles as styles } from './panelStyles.js';

const POLL_INTERVAL_MS = 1000;

function usePolledList(url) {
  const [list, setList] = useState([]);
  useEffect(() => {
    // The last list stays while the dev backend restarts.
    const fetchList = () =>
      fetch(url)
        .then((response) => response.json())
        .then(setList, () => {});
    fetchList();
    const timer = setInterval(fetchList, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);
  return list;
}

/** Lists the test logins and the newest sign-in code in the dev backend's inbox. */
export function LoginPanel({ apiUrl }) {
  const logins = usePolledList(`${apiUrl}/dev/logins`);
  const [latestMail] = usePolledList(`${apiUrl}/dev/mail`);
  return (
    <View role="complementary" aria-label="Dev panel" style={styles.panel}>
      <Text style={styles.text}>
        Sign in with any email address, or with a test login. The code appears here.
      </Text>
      {logins.map(({ email, description }) => (
        <Text key={email} selectable style={styles.text}>
          <Text style={styles.strong}>{email}</Text> {description}
        </Text>
      ))}
      {latestMail && (
        <Text selectable style={styles.text}>
          Code for {latestMail.to}:{' '}
          <Text style={styles.code}>{latestMail.text.match(/\d{6}/)}</Text>
        </Text>
      )}
    </View>
  );
}
