#!/usr/bin/env node
import '../apps/backend/dist/main.js';
