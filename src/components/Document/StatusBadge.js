import {StyleSheet, View} from 'react-native';
import {Copy, Glyph} from '~components/Common';
import {useLocale} from '~context/locale';
import {statusLabel} from '~domain/status';
import {row, useColors} from '~theme';
import {STATUS_LOOKS} from './looks';

const StatusBadge = ({document}) => {
  const {t, today} = useLocale();
  const label = statusLabel(document, today);
  const {icon, tone} = STATUS_LOOKS[label];
  const tint = {backgroundColor: useColors().tones[tone].tint};
  return (
    <View style={[styles.badge, tint]}>
      <Glyph name={icon} ink={tone} size={14} />
      <Copy variant="badge" ink={tone}>
        {t(`status.${label}`)}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    ...row,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 99,
  },
});

export default StatusBadge;
