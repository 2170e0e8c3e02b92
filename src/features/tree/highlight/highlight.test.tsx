import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createSignedInServices } from '../../../../test/signed-in-services';
import { getNodeLabels, pressControl, renderTree } from '../../../../test/tree-actions';

jest.useFakeTimers();

describe('Line to Jesus', () => {
  it('numbers 64 figures and dims the other 88', async () => {
    await renderTree();

    await pressControl('Line to Jesus');

    const labels = getNodeLabels('tree-node-highlighted');
    expect([labels.length, labels.at(0), labels.at(-1)]).toEqual([
      64,
      expect.stringMatching(/^1\. Adam/),
      expect.stringMatching(/^64\. Jesus/),
    ]);
    expect(getNodeLabels('tree-node-dimmed')).toHaveLength(88);
  });

  it('steps to the next generation with its verse', async () => {
    await renderTree();
    await pressControl('Line to Jesus');

    await pressControl('Next figure');

    expect(screen.getByText('2 of 64')).toBeOnTheScreen();
    expect(screen.getByText('Seth, son of Adam')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Read Genesis/)).toBeOnTheScreen();
  });

  it('starts at Adam again after it was closed', async () => {
    await renderTree();
    await pressControl('Line to Jesus');
    await pressControl('Next figure');
    await pressControl('Close Line to Jesus');

    await pressControl('Line to Jesus');

    expect(screen.getByText('1 of 64')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      await renderTree();
      await pressControl('Line to Jesus');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(getNodeLabels('tree-node')).toHaveLength(152);
    });
  }

  it('opens the Paywall instead of the comparison for a free user', async () => {
    await renderTree();
    await pressControl('Line to Jesus');

    await pressControl('Compare Matthew and Luke, locked');

    expect(screen.getByText('Restore purchase')).toBeOnTheScreen();
  });
});

describe('Show in tree', () => {
  it('highlights a figure and moves to their era', async () => {
    await renderTree({ route: { name: 'FigureDetail', params: { figureId: 'ruth' } } });

    await pressControl('Show in tree');

    expect(getNodeLabels('tree-node-highlighted')).toEqual([expect.stringMatching(/^Ruth, /)]);
    expect(screen.getByLabelText('Judges. Jump to an era')).toBeOnTheScreen();
  });

  it('does not restore a cleared highlight on return from another tab', async () => {
    await renderTree({ route: { name: 'FigureDetail', params: { figureId: 'ruth' } } });
    await pressControl('Show in tree');
    await pressControl('Stop highlighting Ruth');

    await pressControl('Books');
    await pressControl('Tree');

    expect(getNodeLabels('tree-node')).toHaveLength(152);
  });

  it('numbers a kinship chain from its first figure', async () => {
    await renderTree({
      services: await createSignedInServices({ hasPremium: true }),
      route: { name: 'Kinship', params: { fromFigureId: 'ruth', toFigureId: 'david' } },
    });

    await pressControl('Show in tree');

    const names = getNodeLabels('tree-node-highlighted').map((label) => label.split(',')[0]);
    expect(names).toEqual(['1. Ruth', '2. Obed', '3. Jesse', '4. David']);
  });
});
