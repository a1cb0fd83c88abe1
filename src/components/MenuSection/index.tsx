import {Children, Fragment, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {SectionHeader} from 'components/SectionHeader';
import {styles} from './styles';

/** A titled card whose children are rows. */
export function MenuSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View>
      <SectionHeader variant="overline" title={title} />
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
