.toReview {
  min-height: var(--control);
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.filters .field {
  flex: 1 1 104px;
  gap: 2px;
}
.filters .search {
  flex: 3 1 170px;
}
.filters .field:has(#look) {
  flex-basis: 150px;
}
.filters .card {
  flex: 0 0 84px;
}
.filters .date {
  flex: 0 0 142px;
}
.filters label {
  font-size: 0.8125rem;
  white-space: nowrap;
}
.filters .actions {
  gap: 0;
}

/* A long name beside it must not squeeze a job's number on to two lines. */
.list .job {
  min-width: 7em;
}
.named {
  display: flex;
  align-items: center;
  gap: 8px;
}
.named a {
  margin-right: 4px;
}
.named .secondary {
  display: inline-block;
}
.thumbnail,
.photo {
  display: grid;
  flex: none;
  place-items: center;
  background: var(--fill);
  color: var(--secondary);
  object-fit: cover;
}
.thumbnail {
  width: 28px;
  height: 28px;
  border: 1px solid var(--separator);
  border-radius: 4px;
  font-size: 0.6875rem;
  object-position: top;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 12px;
  padding: 0;
}
.photos li {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 8px 8px 12px;
}
.photo {
  width: 100%;
  margin-bottom: 6px;
  border-radius: 8px;
  aspect-ratio: 4 / 3;
}
.photos .note {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 5;
}
