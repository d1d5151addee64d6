import {memo} from 'react';
import {Image, View} from 'react-native';
import {Copy, Notice, Panel, Split} from '~components/Common';
import PricedLines from '~components/Document/PricedLines';
import StatusBadge from '~components/Document/StatusBadge';
import {useLocale} from '~context/locale';
import {onOneLine} from '~domain/text';
import {paper, radius, row, themedStyles} from '~theme';

const Remark = ({children, align}) =>
  Boolean(children) && (
    <Copy variant="caption" ink="muted" align={align}>
      {children}
    </Copy>
  );

const Passage = ({label, text}) =>
  Boolean(text) && (
    <View>
      <Remark>{label}</Remark>
      <Copy variant="detail">{text}</Copy>
    </View>
  );

const Signature = ({document: {signature, signatureUri}}) => {
  const styles = useStyles();
  const {t, format} = useLocale();
  return (
    <Split
      end={
        <>
          <Copy variant="medium" align="right">
            {signature.signerName}
          </Copy>
          <Remark align="right">{format.moment(signature.signedAt)}</Remark>
        </>
      }>
      {signatureUri ? (
        <Image
          aria-label={t('signature.image', {name: signature.signerName})}
          source={{uri: signatureUri}}
          resizeMode="contain"
          style={styles.signature}
        />
      ) : (
        <Notice tone="amber" text={t('signature.missing')} />
      )}
    </Split>
  );
};

/** The document as its owner reads it. */
const PaperCard = ({document}) => {
  const styles = useStyles();
  const {t, format, today} = useLocale();
  const {type, letterhead, billTo, logoUri, serviceDate} = document;
  const dated = day => ({date: format.shortDay(day, today)});
  return (
    <Panel style={styles.paper}>
      <Split
        whole
        style={styles.head}
        end={<StatusBadge document={document} />}>
        <View style={styles.business}>
          {logoUri && (
            <Image
              source={{uri: logoUri}}
              resizeMode="contain"
              style={styles.logo}
            />
          )}
          <Copy variant="heading" style={styles.businessName}>
            {letterhead.name}
          </Copy>
        </View>
      </Split>
      <Split
        style={styles.parties}
        end={
          <>
            <Remark align="right">
              {t('document.issued', dated(document.issueDate))}
            </Remark>
            <Remark align="right">
              {t(`document.ends.${type}`, dated(document.dueOrValidDate))}
            </Remark>
          </>
        }>
        <Remark>{t(`document.for.${type}`)}</Remark>
        <Copy variant="strong">{billTo?.name ?? t('document.noClient')}</Copy>
        <Remark>{onOneLine(billTo?.address)}</Remark>
      </Split>
      <PricedLines document={document} audience="owner" />
      <Passage label={t('fields.jobAddress')} text={document.jobAddress} />
      <Passage
        label={t('fields.serviceDate')}
        text={serviceDate && format.day(serviceDate)}
      />
      <Passage label={t('fields.notes')} text={document.notes} />
      {document.signature && <Signature document={document} />}
    </Panel>
  );
};

const useStyles = themedStyles(colors => ({
  paper: {gap: 10, borderRadius: radius.dialog},
  head: {
    paddingBottom: 10,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  business: {...row, gap: 8},
  businessName: {flexShrink: 1},
  logo: {width: 32, height: 32, borderRadius: 6, backgroundColor: paper.sheet},
  parties: {alignItems: 'flex-start'},
  signature: {
    width: 144,
    maxWidth: '100%',
    height: 54,
    borderRadius: 6,
    backgroundColor: paper.sheet,
  },
}));

export default memo(PaperCard);
