// npm runs this after an install in a checkout, before `npm pack`, and for an install from git.
import { applyPatches, buildIfNeeded, installIfNeeded } from './bootstrap.mjs';

if (!installIfNeeded()) applyPatches();
buildIfNeeded();
