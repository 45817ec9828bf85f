import { useState } from 'react';

import { useServices } from '@/context/services';
import type { ImportAnalysis } from '@/lib/csv-import/analyze/analyze-source';
import { describeSpreadsheet } from '@/lib/csv-import/formats/spreadsheet';
import type { ImportChoices, ImportSource, ImportTable } from '@/lib/csv-import/types';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import { importCsvRows, undoCsvImport } from '@/operations/csv-import/import-csv-rows';
import {
  analyzeCsvSource,
  planCsvImport,
  type CsvImportPlan,
} from '@/operations/csv-import/plan-csv-import';
import { pickCsvFile, readCsvFile } from '@/operations/csv-import/read-csv-file';

import { useLogbookMutation } from '../logbook/use-logbook-mutation';
import { useOperation } from '../logbook/use-operation';
import { useErrorMessage } from '../use-error-message';
import { useLongTask } from '../use-long-task';

type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; table: ImportTable }
  | { name: 'questions'; analysis: ImportAnalysis; choices: ImportChoices }
  | { name: 'preview'; plan: CsvImportPlan }
  | { name: 'result'; plan: CsvImportPlan; entryIds: string[] }
  | { name: 'undone'; entryCount: number };

const FIRST_STEP: ImportStep = { name: 'file' };

const PHASES = {
  read: { title: 'Reading the file', failureMessage: "This file can't be read." },
  check: { title: 'Checking the rows', failureMessage: "The rows couldn't be checked. Try again." },
  import: { title: 'Importing', failureMessage: 'Nothing was imported. Try again.' },
  undo: { title: 'Undoing the import', failureMessage: "The import wasn't undone. Try again." },
};
type Phase = (typeof PHASES)[keyof typeof PHASES];

/** Drives the import into one coach. Earlier steps keep their answers, so that Back loses none. */
export function useCsvImport(coachId: string) {
  const { haptics } = useServices();
  const pickFile = useOperation(pickCsvFile);
  const readFile = useOperation(readCsvFile);
  const analyzeSource = useOperation(analyzeCsvSource);
  const planImport = useOperation(planCsvImport);
  const importRows = useLogbookMutation(importCsvRows);
  const undoImport = useLogbookMutation(undoCsvImport);
  const getErrorMessage = useErrorMessage();
  const { isRunning, fraction, cancel, runTask } = useLongTask();

  const [steps, setSteps] = useState<ImportStep[]>([FIRST_STEP]);
  const [fileName, setFileName] = useState<string | null>(null);
  const [phase, setPhase] = useState(PHASES.read);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showSteps(nextSteps: ImportStep[]) {
    setErrorMessage(null);
    setSteps(nextSteps);
  }

  /** Shows the steps that `work` resolves to. A cancellation or a failure stays on the current step. */
  async function runPhase(nextPhase: Phase, work: (task: LongTask) => Promise<ImportStep[]>) {
    setPhase(nextPhase);
    setErrorMessage(null);
    try {
      const nextSteps = await runTask(work);
      if (nextSteps) showSteps(nextSteps);
    } catch (error) {
      setErrorMessage(getErrorMessage(error, nextPhase.failureMessage));
    }
  }

  /** Resolves to the questions, or straight to the preview when the file leaves none. */
  async function checkSource(source: ImportSource, task: LongTask): Promise<ImportStep> {
    const analysis = await analyzeSource(coachId, source, createSubtask(task, 0, 0.4));
    const choices = analysis.prefilledChoices;
    if (analysis.requiredInputs.length > 0) return { name: 'questions', analysis, choices };
    const plan = await planImport(coachId, analysis, choices, createSubtask(task, 0.4, 1));
    return { name: 'preview', plan };
  }

  async function chooseFile() {
    const file = await pickFile().catch((error: unknown) => {
      setFileName(null);
      setErrorMessage(getErrorMessage(error, "Your files couldn't be opened. Try again."));
      return null;
    });
    if (!file) return;
    setFileName(file.name);
    await runPhase(PHASES.read, async (task) => {
      const source = await readFile(file, createSubtask(task, 0, 0.25));
      const [table] = source.tables;
      if (source.format === 'spreadsheet' && table) return [FIRST_STEP, { name: 'columns', table }];
      return [FIRST_STEP, await checkSource(source, createSubtask(task, 0.25, 1))];
    });
  }

  return {
    step: steps.at(-1) ?? FIRST_STEP,
    fileName,
    errorMessage,
    progress: { isOpen: isRunning, title: phase.title, fraction, onCancel: cancel },
    hasPreviousStep: steps.length > 1,
    showPreviousStep: () => showSteps(steps.slice(0, -1)),
    restart: () => showSteps([FIRST_STEP]),
    updateStep: (step: ImportStep) => showSteps([...steps.slice(0, -1), step]),
    chooseFile,
    confirmColumns: (table: ImportTable) =>
      runPhase(PHASES.check, async (task) => [
        ...steps,
        await checkSource(describeSpreadsheet(table, table.columns), task),
      ]),
    confirmChoices: (analysis: ImportAnalysis, choices: ImportChoices) =>
      runPhase(PHASES.check, async (task) => [
        ...steps,
        { name: 'preview', plan: await planImport(coachId, analysis, choices, task) },
      ]),
    confirmImport: (plan: CsvImportPlan) =>
      runPhase(PHASES.import, async (task) => {
        const entryIds = await importRows(plan, task);
        haptics.playSuccess();
        return [{ name: 'result', plan, entryIds }];
      }),
    undo: (entryIds: string[]) =>
      runPhase(PHASES.undo, async (task) => {
        await undoImport(coachId, entryIds, task);
        return [{ name: 'undone', entryCount: entryIds.length }];
      }),
  };
}

export type CsvImportFlow = ReturnType<typeof useCsvImport>;
