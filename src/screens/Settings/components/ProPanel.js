import {LinkButton, ListRow, Panel} from '~components/Common';
import StoreNotice from '~components/Pro/StoreNotice';
import {useLocale} from '~context/locale';
import {FREE_QUOTES} from '~domain/limits';
import {useRead} from '~hooks/useRead';
import {useSession} from '~hooks/useSession';
import {useStorefront} from '~hooks/useStorefront';

const ProPanel = ({onUpgrade}) => {
  const {t} = useLocale();
  const {isPro} = useSession();
  const used = useRead('counts').data?.quoteCount ?? 0;
  const {waitingFor, outcome, request} = useStorefront();
  return (
    <>
      <Panel rows>
        <ListRow
          icon="crown-outline"
          tone="apricot"
          title={isPro ? t('pro.name') : t('pro.freePlan')}
          subtitle={
            isPro ? t('pro.active') : t('pro.usage', {used, limit: FREE_QUOTES})
          }
          end={
            !isPro && (
              <LinkButton label={t('pro.upgrade')} onPress={onUpgrade} />
            )
          }
        />
        <LinkButton
          label={waitingFor ? t('pro.asking') : t('pro.restore')}
          ink="muted"
          aria-busy={Boolean(waitingFor)}
          onPress={() => request('restorePro')}
        />
      </Panel>
      <StoreNotice outcome={outcome} />
    </>
  );
};

export default ProPanel;
