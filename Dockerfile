FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
# The image holds the installed npm package and nothing else.
RUN npm pack --pack-destination /tmp \
  && npm install --global --prefix /app --ignore-scripts /tmp/universal-loyalty-rewards-*.tgz

FROM node:20-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app
COPY --from=build /app .
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["/app/bin/loyalty-rewards"]
