.PHONY: demo test check e2e web bundles

demo: node_modules
	npm run demo

test: node_modules
	npm test

check: node_modules
	npm run lint
	npm run format:check
	npm run typecheck

e2e: web
	npm run e2e

web: node_modules
	npm run web

# Hermes has no compiler for Linux on Arm.
bundles: node_modules
	npm run bundles -- $(if $(findstring Linux aarch64,$(shell uname -sm)),--no-bytecode)

node_modules: package-lock.json
	npm ci
	touch node_modules
