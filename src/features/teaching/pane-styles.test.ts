import { getPaneStyles } from './pane-styles';

it('places the panes side by side in landscape, clear of the notch and the home indicator', () => {
  const insets = { top: 0, right: 59, bottom: 21, left: 59 };

  expect(getPaneStyles({ width: 852, height: 393 }, insets)).toMatchObject({
    container: { flexDirection: 'row' },
    tree: { paddingLeft: 59 },
    panel: { paddingRight: 59, paddingBottom: 21 },
  });
});

it('stacks the panes in portrait, clear of the notch and the home indicator', () => {
  const insets = { top: 59, right: 0, bottom: 34, left: 0 };

  expect(getPaneStyles({ width: 393, height: 852 }, insets)).toMatchObject({
    container: { flexDirection: 'column' },
    tree: { paddingTop: 59 },
    panel: { paddingBottom: 34 },
  });
});
