// What renders again on a keystroke or a touch. A row that renders works out its
// text, and a stroke that renders builds its path, so those calls are counted.
import {screen} from '@testing-library/react-native';
import {lineText} from '~components/Document/lineText';
import {strokePath} from '~domain/ink';
import {line, openBusiness} from '../support/business';
import {renderApp} from '../support/renderApp';
import {
  drawStroke,
  fill,
  pause,
  sees,
  tap,
  touchPad,
  until,
} from '../support/screens';

jest.mock('../../src/components/Document/lineText', () => ({
  lineText: jest.fn(
    jest.requireActual('../../src/components/Document/lineText').lineText,
  ),
}));
jest.mock('../../src/domain/ink', () => {
  const ink = jest.requireActual('../../src/domain/ink');
  return {...ink, strokePath: jest.fn(ink.strokePath)};
});

const openQuote = async lineCount => {
  const business = await openBusiness();
  const lines = Array.from({length: lineCount}, (_, at) =>
    line({description: `Item ${at + 1}.`, kind: 'materials'}),
  );
  await business.draft({lines});
  await renderApp(business);
  await tap(/QT-0001/);
};

test('no keystroke in the editor renders a row, and editing a line renders only its own', async () => {
  await openQuote(30);
  await sees('Item 30.');
  await tap('Edit');
  await tap(/Dates, rates and notes/);
  await sees('Item 30.');
  lineText.mockClear();

  await fill('Notes', 'M');
  await fill('Materials markup', '10');
  await sees('$3,300.00');
  await tap(/Item 2\./);
  await fill('Unit price', '200');
  expect(lineText).not.toHaveBeenCalled();

  await tap('Done');
  await sees('$3,410.00');
  expect(lineText).toHaveBeenCalledTimes(1);
});

test('a slow search never overwrites a newer one', async () => {
  const business = await openBusiness();
  await business.draft({clientName: 'Ada'});
  await business.draft({clientName: 'Luis'});
  await renderApp(business);
  await tap('Clients', 'tab');
  business.state.around = async (_, [, params], proceed) => {
    await new Promise(resolve =>
      setTimeout(resolve, params?.includes('ada') ? 100 : 0),
    );
    return proceed();
  };
  await fill('Search clients', 'Ada');
  await fill('Search clients', 'Luis');
  await pause(200);
  await until(() => expect(screen.queryByText('Ada')).toBeNull());
  expect(screen.getByText('Luis')).toBeVisible();
});

test('a point of a signature renders only the stroke under the finger', async () => {
  await openQuote(1);
  await sees('Capture signature');
  await pause(350);
  await tap('Capture signature');
  await sees('Sign above to accept this quote');
  await drawStroke();
  await drawStroke();
  await touchPad('onBegin', 5, 5);
  strokePath.mockClear();
  await touchPad('onUpdate', 50, 50);
  expect(strokePath).toHaveBeenCalledTimes(1);
});
