import {StyleSheet, View} from 'react-native';
import {useRoom} from '~context/room';
import {row} from '~theme';
import Copy from './Copy';
import Glyph from './Glyph';
import {Split} from './Layout';
import Tappable from './Tappable';
import Tile from './Tile';

/** A title over a subtitle, after an `icon` or `leading`, before `end` and a `mark`. */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'strong',
  ink,
  subtitle,
  end,
  mark,
  ...props
}) => {
  const hasRoomForIcon = useRoom().fontScale < 1.5;
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame {...props} style={styles.row}>
      {hasRoomForIcon && icon ? <Tile icon={icon} tone={tone} /> : leading}
      <Split end={end} style={styles.body}>
        <Copy variant={titleVariant} ink={ink} numberOfLines={3}>
          {title}
        </Copy>
        {Boolean(subtitle) && (
          <Copy variant="caption" ink="muted" numberOfLines={4}>
            {subtitle}
          </Copy>
        )}
      </Split>
      {mark && <Glyph name={mark} />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {...row, gap: 12, paddingVertical: 12},
  body: {flex: 1},
});

export default ListRow;
