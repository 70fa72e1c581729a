import type { TFunction } from 'i18next';

import { addUnitFromTemplate } from '@/domain/board/addUnits';
import { createMatchLog } from '@/domain/board/documentCopies';
import { savePilot, setDialIndex } from '@/domain/board/pilotEdits';
import type { BoardDocument, DocumentEdit, EditContext, MatchResult } from '@/domain/board/types';
import { moveUnit, setUnitDestroyed, setUnitFacing } from '@/domain/board/unitEdits';
import { createMissionBoard } from '@/domain/content/missionBoard';
import type { MissionId } from '@/domain/content/missions';
import { createNewBoard } from '@/domain/content/newBoard';
import { createStarterSquad } from '@/domain/content/starterRoster';
import { toPlayModeEdit } from '@/domain/timeline/editModes';
import { pinWaypoint } from '@/domain/timeline/moves';
import { setCurrentNote } from '@/domain/timeline/notes';
import { endStep, endTurn } from '@/domain/timeline/recordStep';

const DAY_MS = 24 * 60 * 60 * 1000;

const TEXTS = {
  en: {
    boardNames: ['Left flank push', 'Drone screen test', 'Corner castle'],
    logNames: ['League round 3', 'Club night'],
    opponent: 'Drone swarm',
    pilots: ['Kestrel', 'Anvil'],
    dialLabels: ['Swift', 'Melee', 'Fire', 'Tactics'],
    notes: ['Held both mechs behind the silo.', 'Lancer left cover one step too early.'],
  },
  ja: {
    boardNames: ['左翼からの突破', 'ドローン壁の検証', '角に籠もる配置'],
    logNames: ['リーグ第3戦', '店舗交流会'],
    opponent: 'ドローン編成',
    pilots: ['ケストレル', 'アンヴィル'],
    dialLabels: ['迅速', '格闘', '射撃', '戦術'],
    notes: ['メカ2機をサイロの陰で待機。', 'ランサーが遮蔽を出るのが1手早かった。'],
  },
};

type Texts = (typeof TEXTS)['en'];

interface SampleBoards {
  /** A game on Refinery in its third turn. Its units are ordered A1 to A4, then B1 to B4. */
  game: BoardDocument;
  plans: BoardDocument[];
  logs: BoardDocument[];
}

function moveTo(unitIndex: number, x: number, y: number, facingDeg: number): DocumentEdit {
  return (document) => {
    const { id } = document.units[unitIndex];
    return setUnitFacing(moveUnit(document, id, { x, y }), id, facingDeg);
  };
}

function listGameEdits({ notes }: Texts): DocumentEdit[] {
  return [
    ...[moveTo(0, 13, 30, 0), moveTo(1, 22.5, 30.5, 0), endStep],
    ...[moveTo(4, 22.5, 5.5, 190), moveTo(5, 7, 6, 170), endStep],
    ...[moveTo(2, 4.5, 24, 0), moveTo(3, 29, 29, 20), moveTo(7, 14, 9.5, 180)],
    (document) => setCurrentNote(document, notes[0]),
    ...[endTurn, moveTo(3, 33.5, 23.5, 0), moveTo(6, 23, 11, 160), endStep, moveTo(0, 12.8, 26.5, 10)],
    (document) => setUnitDestroyed(document, document.units[7].id, true),
    ...[endStep, moveTo(6, 26.5, 13, 160)],
    (document) => pinWaypoint(document, document.units[6].id),
    moveTo(6, 25, 17, 250),
    (document) => setDialIndex(document, document.pilots[1].id, 2),
    (document) => setCurrentNote(document, notes[1]),
    endTurn,
  ];
}

/** Returns boards and match logs for screenshots, built through the app's own edits. */
export function createSampleBoards(language: 'en' | 'ja', t: TFunction): SampleBoards {
  const texts = TEXTS[language];
  const squad = createStarterSquad((term) => t(`starterTerms.${term}`));
  const dialSteps = [2, 4, 7, 9].map((value, index) => ({
    label: texts.dialLabels[index],
    value,
    sourceIndex: null,
  }));
  const createContext = (ageInDays: number): EditContext => ({
    createId: () => crypto.randomUUID(),
    timestamp: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
  });

  function createBoard(name: string, missionId: MissionId, context: EditContext): BoardDocument {
    const mission = createMissionBoard(missionId, (term) => t(`missionTerms.${term}`), context);
    const { widthIn, heightIn } = mission.board;
    const board = createNewBoard(
      { name, missionName: mission.board.name, widthIn, heightIn },
      mission,
      squad,
      context,
    );
    return texts.pilots.reduce(
      (document, pilotName, index) =>
        savePilot(document, board.units[4 * index].id, { name: pilotName, notes: '', dialSteps }, context),
      board,
    );
  }

  function playGame(name: string, editCount: number, context: EditContext): BoardDocument {
    const edits = listGameEdits(texts).slice(0, editCount);
    return edits.reduce(
      (document, edit) => toPlayModeEdit(edit)(document, context),
      createBoard(name, 'refinery', context),
    );
  }

  function createLog(
    name: string,
    result: MatchResult,
    editCount: number,
    context: EditContext,
  ): BoardDocument {
    const meta = {
      opponentLabel: texts.opponent,
      playedOn: context.timestamp.slice(0, 10),
      result,
      notes: '',
    };
    const game = addUnitFromTemplate(playGame(name, editCount, context), squad[2], { side: 'B' }, context);
    return createMatchLog(game, meta, context);
  }

  return {
    game: playGame(texts.boardNames[0], Infinity, createContext(0)),
    plans: [
      createBoard(texts.boardNames[1], 'relayStation', createContext(1)),
      createBoard(texts.boardNames[2], 'canyonPass', createContext(5)),
    ],
    logs: [
      createLog(texts.logNames[0], 'win', Infinity, createContext(2)),
      createLog(texts.logNames[1], 'loss', 3, createContext(20)),
    ],
  };
}
