import { act, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, TextInput, type LayoutChangeEvent, type View } from 'react-native';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, press, renderApp } from '@/dev/testing/renderApp';

import { useRevealFocusedInput } from '../useRevealFocusedInput';

const DISCARD_TITLE = 'Discard your changes?';

describe('the back button over a sheet with typed text', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  async function pressBackButton(): Promise<void> {
    act(() => void addListener.mock.lastCall?.[1]({} as never));
    await advanceTime();
  }

  beforeEach(async () => {
    const { server, admin } = createFakeCompany();
    await renderApp(server, admin, '/admin/territories');
    await press('New territory');
    await fillField('Name', 'West');
  });

  test('asks nothing while the keyboard is open', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await pressBackButton();

    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  });

  test('keeps the text after Keep editing', async () => {
    await pressBackButton();

    await press('Keep editing');

    expect(screen.getByDisplayValue('West')).toBeOnTheScreen();
  });

  test('closes the sheet after Discard', async () => {
    await pressBackButton();

    await press('Discard');

    expect(screen.queryByDisplayValue('West')).toBeNull();
  });
});

test.each([
  ['stays in place while it is visible', { top: 100, height: 48 }, []],
  ['scrolls into view with the buttons below it', { top: 500, height: 48 }, [344]],
  ['keeps its top in view when it is too tall', { top: 500, height: 280 }, [500]],
])('when the keyboard shortens a sheet, the focused input %s', (_name, { top, height }, expectedOffsets) => {
  const scrollTo = jest.fn();
  const measureLayout = (_ancestor: View, onSuccess: (...bounds: number[]) => void) =>
    onSuccess(0, top, 300, height);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout } as never);
  const { scrollViewRef, contentRef, revealFocusedInput } = renderHook(useRevealFocusedInput).result.current;
  scrollViewRef.current = { scrollTo } as never;
  contentRef.current = {} as View;

  revealFocusedInput({ nativeEvent: { layout: { height: 300 } } } as LayoutChangeEvent);

  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(expectedOffsets);
});
