import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useBottomInset} from '~hooks/useBottomInset';
import {themedStyles} from '~theme';
import BottomBar from './BottomBar';
import Meter from './Meter';
import Scroller from './Scroller';
import TopBar from './TopBar';

/**
 * Every screen's frame: the header, scrolling content, and `buttons` that stay
 * above the keyboard. `fixed` is for content that scrolls by itself or not at all.
 */
const Page = ({
  buttons,
  summary,
  progress = null,
  fixed,
  children,
  ...topBar
}) => {
  const styles = useStyles();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = useBottomInset();
  const inset = isTab ? 0 : bottomInset;
  const meter = progress !== null && (
    <Meter label={topBar.title} fraction={progress} />
  );
  const Body = fixed ? View : Scroller;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar {...(isTab && {leading: null})} {...topBar} />
      <Body style={[styles.body, !buttons && {marginBottom: inset}]}>
        {children}
      </Body>
      {buttons && (
        <BottomBar summary={summary ?? meter} flat={isTab} inset={inset}>
          {buttons}
        </BottomBar>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
}));

export default Page;
