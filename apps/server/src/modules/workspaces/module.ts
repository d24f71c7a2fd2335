import { rotaRoutes } from '@flexshift/contract/rota';
import { joinRoutes, candidateRoutes, employeeRoutes } from '@flexshift/contract/staff';
import { handle, type Module } from '#platform/module';
import { apply, describeCode, readCode, setApplicationsOpen } from './applications';
import {
  addCandidate,
  eraseCandidate,
  hireCandidate,
  listCandidates,
  moveCandidate,
  readCandidate,
} from './candidates';
import {
  addEmployee,
  recordLeaver,
  removeAccess,
  tickStep,
  updateEmployee,
} from './change-employees';
import { addNote } from './notes';
import { listEmployees, readEmployee } from './read-employees';
import { readHome } from './read-home';
import { addShift, changeShift, copyWeek, removeShift } from './rota/edit-rota';
import { publishRota } from './rota/publish-rota';
import { readRota } from './rota/read-rota';

// Each signed-in workspace request is already one transaction, so these operations open none.
export const workspaces: Module = {
  handlers: [
    handle(joinRoutes.link, readCode),
    handle(joinRoutes.setOpen, setApplicationsOpen),
    handle(joinRoutes.describe, describeCode),
    handle(joinRoutes.apply, apply),
    handle(candidateRoutes.list, listCandidates),
    handle(candidateRoutes.add, addCandidate),
    handle(candidateRoutes.get, readCandidate),
    handle(candidateRoutes.move, moveCandidate),
    handle(candidateRoutes.hire, hireCandidate),
    handle(candidateRoutes.erase, eraseCandidate),
    handle(candidateRoutes.addNote, addNote),
    handle(employeeRoutes.list, listEmployees),
    handle(employeeRoutes.add, addEmployee),
    handle(employeeRoutes.get, readEmployee),
    handle(employeeRoutes.update, updateEmployee),
    handle(employeeRoutes.tick, tickStep),
    handle(employeeRoutes.removeAccess, removeAccess),
    handle(employeeRoutes.leave, recordLeaver),
    handle(rotaRoutes.week, readRota),
    handle(rotaRoutes.add, addShift),
    handle(rotaRoutes.change, changeShift),
    handle(rotaRoutes.remove, removeShift),
    handle(rotaRoutes.copy, copyWeek),
    handle(rotaRoutes.publish, publishRota),
    handle(rotaRoutes.home, readHome),
  ],
};
