import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Text, View } from 'react-native';

import { ModalBackground, ModalLayer } from '../ModalLayer';

const onRequestClose = jest.fn();

function LayerStack({ layerNames }: { layerNames: string[] }) {
  return (
    <>
      <ModalBackground>
        <Text>screen</Text>
      </ModalBackground>
      {layerNames.map((name) => (
        // As in Paper's portal host, each layer has a parent of its own.
        <View key={name}>
          <ModalLayer onRequestClose={onRequestClose}>
            <Text>{name}</Text>
          </ModalLayer>
        </View>
      ))}
    </>
  );
}

async function renderLayers(...layerNames: string[]): Promise<void> {
  render(<LayerStack layerNames={layerNames} />);
  await act(async () => undefined);
}

function getReadableTexts(): string[] {
  return screen.getAllByText(/./).map((element) => element.props.children);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});

test('a screen reader reaches only the top layer', async () => {
  await renderLayers('form', 'picker');

  expect(getReadableTexts()).toEqual(['picker']);
});

test('a screen reader reaches the screen again after the last layer closes', async () => {
  await renderLayers('form');

  screen.rerender(<LayerStack layerNames={[]} />);

  expect(getReadableTexts()).toEqual(['screen']);
});

test("VoiceOver's escape gesture asks the layer to close", async () => {
  await renderLayers('form');

  fireEvent(screen.getByText('form'), 'accessibilityEscape');

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});

test("Android's back button asks the layer to close and does not navigate", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLayers('form');

  const isHandled = addListener.mock.lastCall?.[1]({} as never);

  expect(isHandled).toBe(true);
  expect(onRequestClose).toHaveBeenCalledTimes(1);
});
