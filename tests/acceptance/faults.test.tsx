import { screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { zones } from '@/lib/database/schema';
import { advanceTime, launchApp, openTab, pasteAlert, pressButton } from '../support/app-driver';
import { MINUTE_MS, START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { addTestPanel } from '../support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function updateZone(code: string, values) {
  fixture.database.update(zones).set(values).where(eq(zones.code, code)).run();
}

describe('mains failure on Control', () => {
  beforeEach(async () => {
    await fixture.pasteText('AC power fail', START_TIME - 130 * MINUTE_MS);
    await launchApp(fixture.dependencies);
  });

  it('is shown with its duration', () => {
    expect(screen.getByRole('button', { name: 'Mains power off' })).toHaveTextContent(/For 2 h 10 min/);
  });

  it('keeps its duration current', async () => {
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('For 2 h 12 min')).toBeOnTheScreen();
  });

  it('disappears when the recovery is pasted', async () => {
    await pasteAlert(fixture.dependencies, 'AC power recover');
    await openTab('Control');

    expect(screen.queryByText('Mains power off')).not.toBeOnTheScreen();
  });

  it('disappears when the user marks it as fixed', async () => {
    await pressButton('Mains power off');
    await pressButton('Mark as fixed');

    expect(screen.queryByText('Mains power off')).not.toBeOnTheScreen();
  });
});

describe('sensor fault', () => {
  beforeEach(async () => {
    updateZone('W4', { name: 'Hall smoke' });
    await fixture.pasteText('W4 sensor low battery');
  });

  it('names the sensor on Control', async () => {
    await launchApp(fixture.dependencies);

    expect(screen.getByText('Sensor battery low · Hall smoke')).toBeOnTheScreen();
  });

  it('marks the row of its zone', async () => {
    await launchApp(fixture.dependencies);
    await openTab('Zones');

    expect(screen.getByRole('button', { name: /^Hall smoke/ })).toHaveTextContent(/Low battery/);
  });

  it('marks its panel in the switcher while another panel is active', async () => {
    await addTestPanel(fixture.dependencies, { name: 'Workshop', simNumber: '+447700900456' });
    await launchApp(fixture.dependencies);
    await pressButton('Workshop, switch panel');

    expect(screen.getByRole('radio', { name: 'Lake house' })).toHaveTextContent(/1 fault/);
  });
});

describe('beside the arm buttons', () => {
  beforeEach(async () => {
    updateZone('W2', { name: 'Patio' });
    updateZone('W5', { name: 'Garage', bypass: true });
    await fixture.pasteText('W2 door open');
    await fixture.pasteText('W7 door open');
    await launchApp(fixture.dependencies);
  });

  it('lists every door last reported open', () => {
    expect(screen.getByText('Patio, W7')).toBeOnTheScreen();
  });

  it('lists every bypassed zone', () => {
    expect(screen.getByText('Garage')).toBeOnTheScreen();
  });

  it('adds no tap to arming', async () => {
    await pressButton('Away Arm');

    expect(fixture.dependencies.smsComposer.messages).toHaveLength(1);
  });
});
