FROM node:22-slim AS build
WORKDIR /app
ENV CI=1 EXPO_NO_TELEMETRY=1
COPY . .
RUN npm ci && npm run build

FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8000 DATA_DIR=/data
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY stories/package.json stories/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
RUN npm ci --omit=dev --workspace backend && npm cache clean --force && install -d -o node -g node /data
COPY domain/src domain/src
COPY backend/src backend/src
COPY --from=build /app/stories/packed/chapters stories/packed/chapters
COPY --from=build /app/mobile/dist mobile/dist

USER node
VOLUME /data
EXPOSE 8000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["node", "--require", "tsx/cjs", "backend/src/main.ts"]
