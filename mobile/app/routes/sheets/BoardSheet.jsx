import { MessageCustomersSheet } from '../../messages/MessageCustomersSheet';
import { CrewSheet } from './CrewSheet';
import { HandOverSheet } from './HandOverSheet';
import { MoveSheet } from './MoveSheet';
import { PinsSheet } from './PinsSheet';
import { RoutePrintSheet } from './RoutePrintSheet';
import { RouteSettingsSheet } from './RouteSettingsSheet';
import { StopSheets } from './StopSheets';

const MessageSheet = ({ subject: audience, onClose }) => (
  <MessageCustomersSheet {...audience} onClose={onClose} />
);

const SHEETS = {
  crew: CrewSheet,
  handOver: HandOverSheet,
  message: MessageSheet,
  move: MoveSheet,
  pins: PinsSheet,
  print: RoutePrintSheet,
  settings: RouteSettingsSheet,
};

/** Whichever sheet the board has open, about its `subject`. */
export function BoardSheet({ day, board }) {
  const Sheet = SHEETS[board.sheet?.name];

  return (
    <>
      <StopSheets board={board} />

      {Sheet && (
        <Sheet
          day={day}
          board={board}
          subject={board.sheet.subject}
          onClose={board.closeSheet}
        />
      )}
    </>
  );
}
