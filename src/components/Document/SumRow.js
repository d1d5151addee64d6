import {BigAmount, Copy, Split} from '~components/Common';

/** A label with its amount. `isTotal` is for the one that matters most. */
const SumRow = ({label, amount, isTotal, style}) => (
  <Split
    whole
    accessible
    role="group"
    aria-label={`${label}, ${amount}`}
    style={style}
    end={
      isTotal ? (
        <BigAmount text={amount} />
      ) : (
        <Copy variant="detail">{amount}</Copy>
      )
    }>
    <Copy
      variant={isTotal ? 'heading' : 'detail'}
      ink={isTotal ? 'text' : 'muted'}>
      {label}
    </Copy>
  </Split>
);

export const renderSumRow = ({key, ...row}) => <SumRow key={key} {...row} />;

export default SumRow;
